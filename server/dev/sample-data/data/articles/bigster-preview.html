<p>
  <strong
    >A longer Duster with a third row would land right between the Ertiga and
    the XUV700.</strong
  >
</p>
<p>
  Many Indian drivers still speak fondly of the first Duster and the way that it
  ignored potholes. A bigger relative with seven seats would bring that talent
  to larger families. The name, the date and the prices below are our
  expectations, not announcements.
</p>
<h2>Where it would fit</h2>
<p>
  At about 4.6 metres it would be longer than a Creta and a little shorter than
  an XUV700. That suggests a roomy middle row, a third row for children and a
  very large boot when those last seats are folded away.
</p>
<figure>
  <img src="suv-orange/hills-dawn" alt="Illustration of an orange SUV" />
  <figcaption>
    Expect plenty of cladding and about 220 mm of ground clearance.
  </figcaption>
</figure>
<h2>Engines</h2>
<p>
  A 1.3-litre turbo-petrol is the likely mainstay, with a manual or a
  dual-clutch automatic. The more interesting prospect is a full hybrid that
  could manage 20 kmpl in town. We do not expect a diesel, which may put off
  people who cover long distances every week.
</p>
<table>
  <thead>
    <tr>
      <th>Version (estimated)</th>
      <th>Gearbox</th>
      <th>Price</th>
    </tr>
  </thead>
  <tbody>
    <tr>
      <td>Evolution</td>
      <td>Manual</td>
      <td>₹14.0 lakh</td>
    </tr>
    <tr>
      <td>Techno</td>
      <td>Automatic</td>
      <td>₹17.5 lakh</td>
    </tr>
    <tr>
      <td>Iconic Hybrid</td>
      <td>Automatic</td>
      <td>₹21.0 lakh</td>
    </tr>
  </tbody>
</table>
<h2>What it has to get right</h2>
<p>
  Buyers at this price now expect a panoramic sunroof, cooled seats and a cabin
  that feels expensive. Rugged charm alone will not do. Air vents for the third
  row are essential in our summers, and so is a workshop within easy reach, so
  check where your nearest one is.
</p>
<h2>Worth waiting for?</h2>
<p>
  If your present car can last a few more months and comfort on bad roads tops
  your list, yes. If you need a diesel or want the most power for your money,
  the XUV700 is on sale today and remains the one to beat.
</p>
