<p>
  <strong
    >A year of commutes, one monsoon and a ride to Hampi. Here is what it cost
    and what we learnt.</strong
  >
</p>
<p>
  Our Classic arrived last January with a ribbon on its headlamp. Twelve months
  later it has been rained on, dropped once in a car park and borrowed by nearly
  everyone in the office. It has never failed to start.
</p>
<h2>What we love</h2>
<p>
  The engine pulls from little more than idle, so you can leave it in third and
  roll through town. The mirrors stay clear at 80 km/h, which owners of the old
  model will find hard to believe. The wide seat is good for three hours between
  tea stops.
</p>
<figure>
  <img
    src="classic-bike-green/coast"
    alt="Illustration of a green classic bike" />
  <figcaption>
    Its natural pace is 80 km/h, with time to look around.
  </figcaption>
</figure>
<h2>What we do not</h2>
<p>
  At 195 kg it is a chore to back out of a sloping parking space. Beyond 100
  km/h there is nothing left for overtaking. And our spoked wheels use tubes, so
  a nail near Chitradurga cost us two hours. We would choose alloys next time.
</p>
<table>
  <thead>
    <tr>
      <th>Expense</th>
      <th>Over 10,000 km</th>
    </tr>
  </thead>
  <tbody>
    <tr>
      <td>Petrol, at 35 kmpl</td>
      <td>₹29,700</td>
    </tr>
    <tr>
      <td>Three services</td>
      <td>₹5,400</td>
    </tr>
    <tr>
      <td>Brake pads and one puncture</td>
      <td>₹1,150</td>
    </tr>
    <tr>
      <td>Bent lever</td>
      <td>₹380</td>
    </tr>
  </tbody>
</table>
<h2>Living with chrome</h2>
<p>
  The monsoon left freckles of rust on the exhaust clamp and a few bolts. They
  polished off, but this is a motorcycle that expects a wash every Sunday. The
  chain needs oil every 500 km or so.
</p>
<h2>Would we buy one?</h2>
<p>
  Without hesitation. The Honda CB350 is lighter and smoother still, and
  deserves a test ride. But no other bike at this price makes an ordinary trip
  to the market feel like an occasion, and used ones sell within days.
</p>
