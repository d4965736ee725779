<p>
  <strong
    >The fairing wins on Sunday. The flat handlebar wins on the other six
    days.</strong
  >
</p>
<p>
  These two share a frame, a gearbox and a gem of a 155 cc engine. On paper the
  choice is about looks. After a week of swapping between them, we think that it
  is really about your wrists.
</p>
<h2>The shared part</h2>
<p>
  Variable valve timing gives the engine two characters. Below 7,000 rpm it is
  docile and returns close to 50 kmpl. Above that it hardens and races to the
  limiter. The clutch is light, the six gears click home neatly, and neither
  bike gets hot in a jam.
</p>
<h2>Monday to Saturday</h2>
<p>
  The MT-15 sits you upright, with a wide bar and a clear view over the traffic.
  It turns in the width of a lane. On the R15 you lean well forward, and after
  forty minutes of stop and go your palms and neck begin to complain.
</p>
<figure>
  <img
    src="street-bike-silver/city-night"
    alt="Illustration of a silver street bike" />
  <figcaption>
    Shorter gearing makes the MT-15 the quicker bike away from signals.
  </figcaption>
</figure>
<h2>Sunday</h2>
<p>
  Find a hill road and the R15 makes perfect sense. The wind takes the weight
  off your arms, the front tyre tells you everything, and the fairing lets it
  hold 110 km/h with ease. On the MT-15 the same speed feels like hard work.
</p>
<table>
  <thead>
    <tr>
      <th></th>
      <th>R15 V4</th>
      <th>MT-15</th>
    </tr>
  </thead>
  <tbody>
    <tr>
      <td>Economy on test</td>
      <td>44 kmpl</td>
      <td>47 kmpl</td>
    </tr>
    <tr>
      <td>Fuel tank</td>
      <td>11 litres</td>
      <td>10 litres</td>
    </tr>
    <tr>
      <td>Price from</td>
      <td>₹1.69 lakh</td>
      <td>₹1.55 lakh</td>
    </tr>
  </tbody>
</table>
<h2>Verdict</h2>
<p>
  Neither is kind to a pillion. If this is your only transport, buy the MT-15
  and put the ₹14,000 that you save towards a good helmet and jacket. If you
  have had an R15 on your wall since school, nothing that we say will matter,
  and you will not be disappointed.
</p>
