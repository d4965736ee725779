<p>
  <strong
    >A simpler frame and a smaller battery could bring the price level with a
    petrol 125.</strong
  >
</p>
<p>
  Electric scooters already cost less to own than petrol ones, but the higher
  price on the day still stops many buyers. A lower-cost Ather would go after
  exactly those people. The name and every figure below are our estimates.
</p>
<h2>Where the savings could come from</h2>
<p>
  A steel frame is cheaper to make than an aluminium one, and a plain display is
  cheaper than a touchscreen. Neither changes how a scooter rides to the office.
  The battery is the costliest part, so we expect the entry version to carry
  only about 2.5 kWh.
</p>
<figure>
  <img
    src="electric-scooter-white/studio-dark"
    alt="Illustration of a white electric scooter" />
  <figcaption>
    Expect a flat floor, a long seat and conventional looks.
  </figcaption>
</figure>
<h2>Is that enough?</h2>
<p>
  It should give about 80 km in real traffic. The typical scooter covers 25 km a
  day, so you would plug in twice a week. A charger built into the body would be
  a welcome touch, since it leaves the boot free for a helmet.
</p>
<table>
  <thead>
    <tr>
      <th>Over five years</th>
      <th>Electric (estimated)</th>
      <th>Petrol 125</th>
    </tr>
  </thead>
  <tbody>
    <tr>
      <td>Price</td>
      <td>₹95,000</td>
      <td>₹85,000</td>
    </tr>
    <tr>
      <td>Energy for 45,000 km</td>
      <td>₹12,000</td>
      <td>₹98,000</td>
    </tr>
    <tr>
      <td>Servicing</td>
      <td>₹7,000</td>
      <td>₹15,000</td>
    </tr>
  </tbody>
</table>
<h2>Questions to ask at the launch</h2>
<p>
  How long is the battery warranty, and what loss of capacity does it cover?
  Which features need a paid subscription? And is the advertised price an
  introductory one? The answers can move the true cost by ₹20,000.
</p>
<h2>If you cannot wait</h2>
<p>
  The smallest iQube is already sold for about this price, and the Rizta offers
  more seat and more range for a little extra. Whichever you choose, you need a
  socket near where you park, because the battery does not come out.
</p>
