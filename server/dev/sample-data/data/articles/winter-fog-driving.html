<p>
  <strong
    >High beam makes it worse, and hazard lights confuse everyone. Here is what
    works.</strong
  >
</p>
<p>
  From December to February, visibility on the northern plains can fall from a
  kilometre to twenty metres within a single bend. The safest plan is to leave
  after ten in the morning. When you cannot, these habits help.
</p>
<h2>1. Use low beam</h2>
<p>
  High beam lights up the fog itself and builds a white wall in front of you.
  Dipped headlamps and fog lamps shine underneath it. Switch them on by hand,
  because automatic lights often stay off in bright fog.
</p>
<h2>2. Keep the hazard lights for stopping</h2>
<p>
  Flashing indicators tell the driver behind that you are stationary, and leave
  you no way to signal a turn. Use the rear fog lamp if you have one.
</p>
<figure>
  <img src="suv-red/city-night" alt="Illustration of a red SUV" />
  <figcaption>
    If you can see only two lane markings ahead, 30 km/h is fast enough.
  </figcaption>
</figure>
<h2>3. Follow the paint</h2>
<p>
  Steer by the line at the left edge of the road, not by the tail lamps ahead.
  That driver can see no more than you can, and following closely is how one
  crash becomes twenty.
</p>
<h2>4. Clear the glass</h2>
<p>
  Half of the fog is often on the inside. Point warm air at the windscreen,
  switch the air conditioning on to dry it, and select fresh air.
</p>
<h2>5. Do not lean on driver aids</h2>
<p>
  Cameras are as blind as you are. Lane keeping and automatic braking may switch
  off with little warning, so leave cruise control alone.
</p>
<h2>6. Stop properly</h2>
<p>
  If you cannot go on, reach a fuel station or a dhaba. Never wait on the
  shoulder. If the car breaks down, get everyone out and behind the barrier,
  then call the highway helpline on 1033.
</p>
