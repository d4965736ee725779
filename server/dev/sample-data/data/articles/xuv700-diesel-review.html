<p>
  <strong
    >Few cars at any price shrink a long highway day as well as this one
    does.</strong
  >
</p>
<p>
  We left Gurugram at five in the morning with four adults and a full boot. By
  half past one we were ordering thalis beside Lake Pichola, and nobody needed a
  lie-down. That, in short, is the case for the XUV700.
</p>
<h2>Effortless pace</h2>
<p>
  The 2.2-litre diesel makes 450 Nm with the automatic, and you feel it every
  time a gap opens. It cruises at the speed limit with the engine barely above
  idle. The suspension takes bridge joints with one soft thump, and the brakes
  stayed firm all day.
</p>
<figure>
  <img src="suv-red/hills-dawn" alt="Illustration of a red SUV" />
  <figcaption>We averaged 15.4 kmpl over 660 km, on a single tank.</figcaption>
</figure>
<h2>The driver aids</h2>
<p>
  Adaptive cruise control is a blessing on the expressway. On older highways,
  where a tractor may be coming the wrong way, we preferred to switch it off.
  The emergency braking stepped in once, correctly, for a motorcycle that
  appeared from behind a bus.
</p>
<h2>Seven seats, sort of</h2>
<p>
  The middle row is wide and supportive but does not slide, so the last row is
  best left to children. With all seats up there is space for two soft bags.
  Treat it as a huge five-seater with two spare places.
</p>
<h2>Niggles</h2>
<p>
  The touchscreen froze once and needed a restart. Some plastics low in the
  cabin feel cheap for a car of over ₹20 lakh. In city traffic, economy falls to
  about 10 kmpl.
</p>
<h2>Verdict</h2>
<p>
  The Harrier has more style, and the Innova Hycross is the better choice if you
  really carry seven. For a family of five that loves road trips, this is the
  best car for the money, and the AX5 diesel is the pick of the range.
</p>
