<p>
  <strong
    >Every version has the same engine and six airbags, so the choice comes down
    to comforts.</strong
  >
</p>
<p>
  The smallest Skoda makes life simple in one way: there is only one engine, a
  1.0-litre turbo-petrol with 114 bhp. Even the cheapest version is as quick and
  as safe as the dearest. Here is how the range breaks down.
</p>
<table>
  <thead>
    <tr>
      <th>Variant</th>
      <th>Gearbox</th>
      <th>Ex-showroom</th>
    </tr>
  </thead>
  <tbody>
    <tr>
      <td>Classic</td>
      <td>Manual</td>
      <td>₹7.55 lakh</td>
    </tr>
    <tr>
      <td>Signature</td>
      <td>Automatic</td>
      <td>₹10.00 lakh</td>
    </tr>
    <tr>
      <td>Prestige</td>
      <td>Automatic</td>
      <td>₹12.80 lakh</td>
    </tr>
  </tbody>
</table>
<h2>Classic: for the driver on a budget</h2>
<p>
  You get steel wheels, manual air conditioning and a blank space where the
  touchscreen would be. Add a good aftermarket screen and a camera, and you have
  the most entertaining new car at this price.
</p>
<figure>
  <img
    src="compact-suv-green/hills-dawn"
    alt="Illustration of a green compact SUV" />
  <figcaption>
    The same firm, settled suspension comes with every variant.
  </figcaption>
</figure>
<h2>Signature: the one to have</h2>
<p>
  This adds alloy wheels, a touchscreen, cruise control and rear vents, which
  covers what most families use every day. The automatic is a conventional
  torque converter, smooth in traffic and durable. Watch the final invoice
  price, because many states raise road tax above ₹10 lakh.
</p>
<h2>Prestige: nice, but pricey</h2>
<p>
  A sunroof and cooled front seats are lovely in May. They also take the price
  close to that of larger SUVs with wider back seats, so look at those before
  you commit.
</p>
<h2>Before you book</h2>
<p>
  Take the whole family on the test drive, since the rear bench suits two adults
  and not three. Expect about 11 kmpl in city traffic with the automatic. Ask
  for the price of a four-year service package, and compare it with the XUV 3XO
  and the Venue, both of which offer a diesel and more workshops in smaller
  towns.
</p>
