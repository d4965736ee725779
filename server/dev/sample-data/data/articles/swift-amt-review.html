<p>
  <strong
    >It has lost a cylinder and a little of its cheek, but 19 kmpl in rush hour
    is hard to argue with.</strong
  >
</p>
<p>
  For two decades the Swift has been the sensible car that was secretly fun. The
  current one leans further towards sensible, with a three-cylinder engine
  designed above all to save fuel. We spent a fortnight in Bengaluru traffic
  finding out what was gained and what was lost.
</p>
<h2>Gained: economy</h2>
<p>
  Over 420 km of commuting, with the air conditioning always on, we averaged
  19.1 kmpl. A gentle run to Mysuru returned 24.3. The engine pulls well at low
  speed, so you rarely need more than a brush of the accelerator.
</p>
<figure>
  <img
    src="hatchback-orange/street-day"
    alt="Illustration of an orange hatchback" />
  <figcaption>At 3.86 metres it fits the gaps that SUVs drive past.</figcaption>
</figure>
<h2>Lost: the top end</h2>
<p>
  The old engine loved to be revved. This one thrums, does its job and asks for
  the next gear. The chassis is still playful, though, and the steering is quick
  enough to make a roundabout enjoyable.
</p>
<h2>About that gearbox</h2>
<p>
  An AMT is a manual gearbox whose clutch is worked by a motor, and you feel a
  pause at each change. Lift your foot slightly as it shifts and the pause
  almost disappears. It creeps smoothly in queues and holds itself on slopes.
  For ₹45,000 over the manual, your left knee will think it a bargain.
</p>
<h2>Inside</h2>
<p>
  The front seats are excellent and every variant has six airbags. The back
  suits two adults, and the 265-litre boot takes one large suitcase.
</p>
<h2>Verdict</h2>
<p>
  Buy the VXi AMT if you usually travel alone or as a couple. If parents often
  ride in the back, the Baleno offers more room for similar money. If smoothness
  matters more than economy, try the i20's CVT.
</p>
