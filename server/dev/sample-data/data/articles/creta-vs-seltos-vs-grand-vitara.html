<p>
  <strong
    >Three very good SUVs, three different owners. Your daily route picks the
    winner.</strong
  >
</p>
<p>
  There is no bad choice here, which is what makes choosing so hard. So we
  ignored the brochures and used each car for the same week: five office
  commutes, one airport run and a Sunday drive with five people on board.
</p>
<h2>The commute</h2>
<p>
  The Grand Vitara hybrid wins before the first signal. It creeps along on
  electric power, and its economy improves as the traffic gets worse. The
  Creta's CVT is nearly as smooth but drinks far more. The Seltos's dual-clutch
  gearbox can hesitate at walking pace.
</p>
<figure>
  <img src="suv-silver/city-night" alt="Illustration of a silver SUV" />
  <figcaption>
    In heavy traffic the hybrid ran with its engine off about half of the time.
  </figcaption>
</figure>
<table>
  <thead>
    <tr>
      <th>Car</th>
      <th>City</th>
      <th>Highway</th>
      <th>Boot</th>
    </tr>
  </thead>
  <tbody>
    <tr>
      <td>Creta IVT</td>
      <td>11.4 kmpl</td>
      <td>16.2 kmpl</td>
      <td>433 litres</td>
    </tr>
    <tr>
      <td>Seltos Turbo</td>
      <td>10.1 kmpl</td>
      <td>15.8 kmpl</td>
      <td>433 litres</td>
    </tr>
    <tr>
      <td>Grand Vitara Hybrid</td>
      <td>22.6 kmpl</td>
      <td>21.0 kmpl</td>
      <td>265 litres</td>
    </tr>
  </tbody>
</table>
<h2>The airport run</h2>
<p>
  Now the order reverses. The hybrid's battery lives under the boot floor, and
  our second large suitcase had to ride on the back seat. Both Korean cars took
  everything with room to spare.
</p>
<h2>The Sunday drive</h2>
<p>
  On an open road the turbo Seltos is the one that you fight over. It is quick,
  steers neatly and feels tied down through fast bends. Passengers voted for the
  Creta, whose softer suspension and window blinds sent all three of them to
  sleep.
</p>
<h2>Our pick</h2>
<p>
  Drive more than 1,500 km a month in a city and the hybrid repays its premium
  in about four years. Love driving and the Seltos is yours. For everyone else,
  the mid-range Creta automatic is the easiest car here to live with, and the
  easiest to sell on.
</p>
