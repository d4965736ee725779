<p>
  <strong
    >We judged them on school runs, vegetable shopping and one gas
    cylinder.</strong
  >
</p>
<p>
  A family scooter is ridden by everyone from a college student to a
  grandfather, and washed by nobody. So we skipped the acceleration runs and
  handed three of them to one household for a week.
</p>
<h2>Carrying things</h2>
<p>
  The Jupiter wins easily. Its fuel tank sits under the floor, which leaves room
  for two half-face helmets beneath the seat. The Access takes one helmet and a
  raincoat. The Activa takes the helmet, just. All three carried a gas cylinder
  on the floorboard, though we do not recommend it.
</p>
<figure>
  <img
    src="scooter-white/street-day/mirrored"
    alt="Illustration of a white scooter" />
  <figcaption>
    The Jupiter's fuel cap is at the front, so you stay seated at the pump.
  </figcaption>
</figure>
<table>
  <thead>
    <tr>
      <th>Scooter</th>
      <th>Economy</th>
      <th>Boot</th>
      <th>Price from</th>
    </tr>
  </thead>
  <tbody>
    <tr>
      <td>Activa</td>
      <td>49 kmpl</td>
      <td>18 litres</td>
      <td>₹74,369</td>
    </tr>
    <tr>
      <td>Jupiter</td>
      <td>50 kmpl</td>
      <td>33 litres</td>
      <td>₹72,400</td>
    </tr>
    <tr>
      <td>Access 125</td>
      <td>48 kmpl</td>
      <td>24 litres</td>
      <td>₹77,284</td>
    </tr>
  </tbody>
</table>
<h2>Carrying people</h2>
<p>
  With two adults on a flyover, the Access's larger engine is a real help, and
  it costs almost nothing in fuel. The Jupiter has the softest ride, thanks to
  12-inch wheels at both ends. The Activa feels the most solid, and its metal
  panels shrugged off a parking scrape that would have cracked the others.
</p>
<h2>Stopping</h2>
<p>
  Pay for a front disc brake if you can. In the wet it stopped the Jupiter and
  the Access a clear scooter's length sooner than the drum-braked Activa.
</p>
<h2>The family's vote</h2>
<p>
  The student chose the Access and the grandfather chose the Activa, because his
  last one ran for fourteen years. The person who does the shopping chose the
  Jupiter. Since she also signs the cheque, and since we agree with her, it
  wins.
</p>
