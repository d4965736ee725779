<p>
  <strong
    >It is neither an SUV nor a hatchback, and after ten minutes inside you will
    not care.</strong
  >
</p>
<p>
  Most cars are designed around the driver. The Windsor seems to have been
  designed around someone having a nap. Its rear backrest reclines like an
  armchair, the floor is flat, and there is more legroom than in SUVs that cost
  twice as much.
</p>
<h2>Easy in town</h2>
<p>
  The motor delivers its power gently, so passengers are never jerked about. The
  steering is light and the windows are large. Sharp potholes do thud through,
  and there is more tyre noise than we would like above 80 km/h.
</p>
<figure>
  <img
    src="muv-white/charging-station/mirrored"
    alt="Illustration of a white MUV" />
  <figcaption>A 45-minute stop added about 170 km.</figcaption>
</figure>
<h2>Real range</h2>
<p>
  We drove both versions from full to nearly empty, with the cabin at 23
  degrees. As with all electric cars, the city is kinder than the highway.
</p>
<table>
  <thead>
    <tr>
      <th>Battery</th>
      <th>Claimed</th>
      <th>City</th>
      <th>Highway</th>
    </tr>
  </thead>
  <tbody>
    <tr>
      <td>38 kWh</td>
      <td>332 km</td>
      <td>275 km</td>
      <td>220 km</td>
    </tr>
    <tr>
      <td>52.9 kWh</td>
      <td>449 km</td>
      <td>370 km</td>
      <td>300 km</td>
    </tr>
  </tbody>
</table>
<h2>The screen problem</h2>
<p>
  Almost everything lives in the huge central display, including the mirror
  adjustment and the headlamp settings. You learn your way around in a week, but
  a few more buttons would make it a safer car to drive.
</p>
<h2>Rent the battery?</h2>
<p>
  You can buy the car for less and pay for the battery by the kilometre. It is
  really a second loan, often with a monthly minimum, so add up five years of
  payments before you choose it.
</p>
<h2>Verdict</h2>
<p>
  For a family that stays mostly within the city and can charge at home, the
  mid-range Exclusive is superb value. If you drive on rough roads or want
  something that feels sporty, the Nexon EV suits you better.
</p>
