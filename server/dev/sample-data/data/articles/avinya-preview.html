<p>
  <strong
    >The concept promised a calm, lounge-like electric car. Here is our
    checklist for the real one.</strong
  >
</p>
<p>
  When the Avinya concept appeared, it looked like nothing else from an Indian
  maker: long, low and almost bare inside. Production cars are always tamer than
  their concepts, and details remain unconfirmed. This is what we expect, and
  what we think it needs.
</p>
<h2>Space from a clean sheet</h2>
<p>
  A car designed only for batteries can push its wheels to the corners and keep
  its floor flat. With a wheelbase of about 2.9 metres, the Avinya could offer
  the legroom of a luxury saloon in the length of a Harrier. The test will be
  whether rear passengers sit with their knees too high, as they do in many
  electric cars.
</p>
<figure>
  <img
    src="coupe-suv-green/studio-light"
    alt="Illustration of a green coupe SUV" />
  <figcaption>
    A smooth shape matters: at highway speed, most of the energy goes into
    pushing air.
  </figcaption>
</figure>
<h2>Range that removes the planning</h2>
<p>
  At this price, buyers will want 450 km on a real highway with the air
  conditioning on. That calls for a battery of about 80 kWh. Charging speed
  matters just as much, and 30 minutes from 20 to 80 per cent is the least that
  will do.
</p>
<h2>Software that simply works</h2>
<p>
  A minimal dashboard moves nearly every control to a screen or a voice command.
  That is delightful when it responds at once and maddening when it does not. We
  hope that real buttons survive for temperature and volume.
</p>
<h2>Service to match</h2>
<p>
  People who spend ₹30 to 40 lakh expect a courtesy car and a phone call that is
  returned. The workshop may decide this car's reputation more than the motor
  does.
</p>
<h2>Should you wait?</h2>
<p>
  Only if you are in no hurry. The BE 6 offers similar range today for less, and
  the first year of any all-new car is best left to the patient.
</p>
