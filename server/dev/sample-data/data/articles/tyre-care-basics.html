<p>
  <strong
    >Tread is only half the story. Four digits on the sidewall tell you the
    rest.</strong
  >
</p>
<p>
  A city car may take eight years to wear out its tyres, but heat and sunlight
  harden the rubber well before that. Old tyres look fine in a car park and then
  fail on a hot expressway. Checking yours takes five minutes.
</p>
<h2>Read the date</h2>
<p>
  Look for a four-digit number in an oval on the sidewall. The first two digits
  are the week of manufacture and the last two are the year, so 1421 means April
  2021. Have tyres inspected every year after five, and replace them at about
  six, however much tread remains. Check the date on new ones as well.
</p>
<figure>
  <img
    src="hatchback-orange/street-day/front"
    alt="Illustration of an orange hatchback" />
  <figcaption>
    Look at the inner edge too, where poor alignment shows first.
  </figcaption>
</figure>
<h2>Check the tread</h2>
<p>
  Small raised bars sit inside the main grooves. When the tread is level with
  them, only 1.6 mm remains and the tyre is at the legal limit. Grip on wet
  roads fades much earlier, so change them before the monsoon if you are near 3
  mm.
</p>
<h2>Set the pressure cold</h2>
<p>
  The right figure is on a sticker inside the driver's door. Check it every
  fortnight, before you have driven more than a couple of kilometres. Do not let
  air out for a highway trip: a soft tyre flexes more, runs hotter and is far
  likelier to burst.
</p>
<h2>Look for bulges</h2>
<p>
  A bubble in the sidewall means that a pothole has broken the cords inside. It
  cannot be repaired. Fit the spare and replace the tyre that day.
</p>
<h2>And the spare</h2>
<p>
  It loses air while it waits. Pump it up whenever the car is serviced, and make
  sure that the jack and spanner are still in the boot.
</p>
