<p>
  <strong
    >Take the BE 6's batteries, add headroom and a square boot, and you have our
    most anticipated car of the year.</strong
  >
</p>
<p>
  The BE 6 proved that an Indian electric car can be fast, long-legged and
  desirable. It also has a back seat that tall teenagers complain about. A more
  upright sibling would fix that, and the BE 07 concept shows what it could look
  like. The figures here are our estimates.
</p>
<h2>Same base, more room</h2>
<p>
  We expect the same 2,775 mm wheelbase and rear-mounted motor. The difference
  should be above the waist: a flat roof, larger windows and a tailgate that
  stands nearly vertical. That ought to mean better headroom, a brighter cabin
  and a boot of about 600 litres.
</p>
<figure>
  <img src="suv-white/studio-dark" alt="Illustration of a white SUV" />
  <figcaption>
    An upright roof costs a little range and gains a lot of space.
  </figcaption>
</figure>
<table>
  <thead>
    <tr>
      <th>Version (estimated)</th>
      <th>Battery</th>
      <th>Real range</th>
      <th>Price</th>
    </tr>
  </thead>
  <tbody>
    <tr>
      <td>Pack One</td>
      <td>59 kWh</td>
      <td>370 km</td>
      <td>₹21.0 lakh</td>
    </tr>
    <tr>
      <td>Pack Two</td>
      <td>59 kWh</td>
      <td>370 km</td>
      <td>₹24.5 lakh</td>
    </tr>
    <tr>
      <td>Pack Three</td>
      <td>79 kWh</td>
      <td>470 km</td>
      <td>₹29.0 lakh</td>
    </tr>
  </tbody>
</table>
<h2>Which battery?</h2>
<p>
  The smaller pack covers a week of city driving, or Delhi to Jaipur without a
  stop. The larger one makes sense only if you regularly travel more than 350 km
  in a day. On a powerful enough charger, either should go from 20 to 80 per
  cent in the time that lunch takes.
</p>
<h2>Before you book</h2>
<p>
  Sort out home charging first, since permission from a housing society can take
  longer than the car's waiting period. Check your state's road tax as well:
  some exempt electric cars entirely, while others have begun to charge. And
  treat the first announced price with care, because the charger and its
  installation are often billed separately.
</p>
