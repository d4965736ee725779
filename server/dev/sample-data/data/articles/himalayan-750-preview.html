<p>
  <strong
    >More power and more comfort for two look likely. The number to watch is the
    weight.</strong
  >
</p>
<p>
  Ask a Himalayan 450 owner what they would change, and the answer is usually
  the same: a calmer engine for the 600 km of highway that come before the
  mountains. A twin-cylinder Himalayan would be aimed squarely at that rider.
  Nothing below is official, so read it as our best estimate.
</p>
<h2>The engine</h2>
<p>
  We expect a larger version of the familiar air- and oil-cooled twin, tuned for
  pull and not for peak power. About 55 bhp would be enough to hold 120 km/h
  with a pillion and full panniers, and to overtake without changing down.
</p>
<figure>
  <img
    src="adventure-bike-green/hills-dawn"
    alt="Illustration of a green adventure bike" />
  <figcaption>
    A taller screen and a wider seat are high on the wish list.
  </figcaption>
</figure>
<table>
  <thead>
    <tr>
      <th></th>
      <th>Himalayan 450</th>
      <th>750 (estimated)</th>
    </tr>
  </thead>
  <tbody>
    <tr>
      <td>Cylinders</td>
      <td>One</td>
      <td>Two</td>
    </tr>
    <tr>
      <td>Power</td>
      <td>39.5 bhp</td>
      <td>55 bhp</td>
    </tr>
    <tr>
      <td>Kerb weight</td>
      <td>196 kg</td>
      <td>225 kg</td>
    </tr>
    <tr>
      <td>Price from</td>
      <td>₹3.06 lakh</td>
      <td>₹4.40 lakh</td>
    </tr>
  </tbody>
</table>
<h2>More tourer than trail bike</h2>
<p>
  Thirty extra kilograms change a motorcycle's job. On gravel and broken tarmac
  they will hardly matter. In sand, or when the bike is lying on its side at
  4,000 metres, they will matter a great deal. We expect a smaller front wheel,
  twin front discs and tubeless spoked rims, all of which point towards long
  roads.
</p>
<h2>Wait or buy now?</h2>
<p>
  If you mostly ride alone and like to leave the tarmac, buy the 450 and spend
  the difference on riding gear and fuel. If your partner comes on every trip,
  wait for a test ride, and take them along. Remember that anything above 350 cc
  pays 40% GST, and that insurance rises with engine size as well.
</p>
