<p>
  <strong
    >A factory CNG kit costs about ₹90,000 more. Here is how long it takes to
    earn that back.</strong
  >
</p>
<p>
  CNG cars used to be for taxis. Today they come with alloy wheels and sunroofs,
  and in some cities they outsell their petrol twins. Whether one suits you
  depends on a single number: how far you drive each month.
</p>
<h2>The sum</h2>
<p>
  Take a small hatchback that manages 17 km on a litre of petrol at ₹104, or 26
  km on a kilogram of gas at ₹88. Petrol costs ₹6.10 a kilometre and CNG ₹3.40.
  You save ₹2.70 on every kilometre, and you need to recover about ₹90,000.
</p>
<table>
  <thead>
    <tr>
      <th>Driving each month</th>
      <th>Monthly saving</th>
      <th>Break-even</th>
    </tr>
  </thead>
  <tbody>
    <tr>
      <td>500 km</td>
      <td>₹1,350</td>
      <td>5 years 7 months</td>
    </tr>
    <tr>
      <td>1,000 km</td>
      <td>₹2,700</td>
      <td>2 years 9 months</td>
    </tr>
    <tr>
      <td>2,000 km</td>
      <td>₹5,400</td>
      <td>1 year 5 months</td>
    </tr>
  </tbody>
</table>
<h2>What the sum leaves out</h2>
<p>
  Time, mostly. A cylinder lasts about 220 km, so you will fill up twice as
  often, and queues can run to half an hour. Visit your nearest pump at the hour
  when you would really use it before you decide.
</p>
<figure>
  <img
    src="tall-hatchback-orange/city-night"
    alt="Illustration of an orange tall hatchback" />
  <figcaption>Twin cylinders under the floor leave a usable boot.</figcaption>
</figure>
<p>
  You also lose some boot space and about 15 per cent of the power, which you
  will notice on a flyover with four aboard. The cylinder must be tested every
  three years, for a modest fee.
</p>
<h2>Our advice</h2>
<p>
  Under 700 km a month, stay with petrol. Above 1,000 km, with a pump on your
  route, CNG is the easy choice. Prefer a factory kit to one fitted later: the
  suspension is tuned for the weight, the engine is built for the gas, and your
  warranty stays whole.
</p>
