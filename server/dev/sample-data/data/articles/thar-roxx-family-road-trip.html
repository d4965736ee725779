<p>
  <strong
    >We took two children, one grandmother and far too much luggage from Pune to
    the Konkan and back in a Thar Roxx.</strong
  >
</p>
<p>
  The three-door Thar was the car that everyone wanted and few could justify.
  The Roxx adds two doors, a proper bench and a boot, so the obvious question is
  whether it can now be a family's only car. We gave it six days and 1,200 km to
  answer.
</p>
<h2>On the highway</h2>
<p>
  The diesel is the surprise. At 100 km/h it is a distant hum, and overtaking a
  line of trucks takes one firm press of the pedal. The automatic picks the
  right gear without fuss. Wind noise from the upright windscreen arrives at
  about 90, though never enough to stop a conversation.
</p>
<figure>
  <img
    src="off-roader-orange/coast"
    alt="Illustration of an orange off-roader" />
  <figcaption>
    The coast road south of Dapoli, where the high seat earns its keep.
  </figcaption>
</figure>
<h2>In the back</h2>
<p>
  Our eldest passenger needed the side step and the grab handle to climb in,
  then declared the seat very good. It reclines, has its own vents and sits high
  enough for a view. The ride is the catch: over patched tarmac the body never
  quite settles, and the child who reads in cars had to put the book away.
</p>
<table>
  <thead>
    <tr>
      <th>Stretch</th>
      <th>Distance</th>
      <th>Economy</th>
    </tr>
  </thead>
  <tbody>
    <tr>
      <td>Expressway</td>
      <td>310 km</td>
      <td>14.8 kmpl</td>
    </tr>
    <tr>
      <td>Ghats and coast</td>
      <td>760 km</td>
      <td>12.1 kmpl</td>
    </tr>
    <tr>
      <td>City</td>
      <td>130 km</td>
      <td>9.6 kmpl</td>
    </tr>
  </tbody>
</table>
<h2>When the road ends</h2>
<p>
  The last four kilometres to our homestay were loose laterite and a stream bed.
  Other guests had parked at the top and walked. We selected low range and drove
  to the door, and nobody in the back looked up from the snacks.
</p>
<h2>Should you?</h2>
<p>
  Yes, if your holidays really do end on tracks like that one, or if you simply
  love how it looks. If you need seven seats, the Scorpio-N costs about the
  same. Either way, choose the dark upholstery: ours was ivory for exactly one
  day.
</p>
