<p>
  <strong
    >You do not need to be a mechanic. You need daylight, a torch and the
    patience to read the papers.</strong
  >
</p>
<p>
  Most bad used cars give themselves away quickly. Meet the seller in daylight,
  at their home if you can, and ask them not to start the engine before you
  arrive. A cold start hides nothing.
</p>
<h2>Papers first</h2>
<ul>
  <li>
    The name on the registration certificate should match the seller's ID.
  </li>
  <li>The chassis number on the car should match the certificate.</li>
  <li>
    If a bank is named on it, ask for the loan closure letter and Form 35.
  </li>
  <li>
    Look up pending challans, and read the insurance policy for its no-claim
    bonus.
  </li>
</ul>
<h2>Then walk around it</h2>
<p>
  Crouch at each corner and look along the side. Ripples, or a door in a
  slightly different shade, mean repair work. Scraped bumpers are normal in our
  cities; fresh paint on the pillars or under the bonnet is not. Lift the boot
  carpet and feel under the seats for rust or silt, the usual signs of a flood.
</p>
<figure>
  <img
    src="sedan-silver/street-day/front"
    alt="Illustration of a silver sedan" />
  <figcaption>
    Uneven gaps around the bonnet and headlamps point to a front-end repair.
  </figcaption>
</figure>
<h2>Does the odometer make sense?</h2>
<p>
  A private car covers about 10,000 to 12,000 km a year. If the display says
  30,000 but the pedals are worn smooth and the tyres are a second set, ask for
  the service history. Any authorised workshop can print it.
</p>
<h2>Drive it</h2>
<p>
  Switch the music off. Listen for knocks over a speed breaker, check that the
  car brakes in a straight line, and run the air conditioning on full for five
  minutes.
</p>
<h2>Pay last</h2>
<p>
  Never send a token amount to hold a car that you have not seen, whatever the
  story. Pay when you have the keys and the signed transfer forms in your hand.
</p>
