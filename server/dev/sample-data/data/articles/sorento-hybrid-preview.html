<p>
  <strong
    >Most big SUVs never leave the tarmac. This one would not pretend
    otherwise.</strong
  >
</p>
<p>
  Spend ₹35 lakh on a seven-seat SUV today and you will probably get a diesel
  with a ladder frame, built for terrain that it will never see. The Sorento,
  already sold abroad, takes the opposite approach. If it comes to India, this
  is what we expect.
</p>
<h2>A hybrid with some muscle</h2>
<p>
  Overseas it pairs a 1.6-litre turbo-petrol with an electric motor, for about
  227 bhp. Unusually for a hybrid it has a normal six-speed automatic, so the
  engine does not drone when you accelerate. We would expect 15 kmpl in town,
  against about 9 from a big diesel.
</p>
<figure>
  <img src="suv-green/showroom" alt="Illustration of a green SUV" />
  <figcaption>
    A lower floor makes it far easier to climb into than a ladder-frame SUV.
  </figcaption>
</figure>
<table>
  <thead>
    <tr>
      <th></th>
      <th>Sorento (estimated)</th>
      <th>Fortuner diesel</th>
    </tr>
  </thead>
  <tbody>
    <tr>
      <td>Length</td>
      <td>4,815 mm</td>
      <td>4,795 mm</td>
    </tr>
    <tr>
      <td>Ground clearance</td>
      <td>180 mm</td>
      <td>225 mm</td>
    </tr>
    <tr>
      <td>Power</td>
      <td>227 bhp</td>
      <td>201 bhp</td>
    </tr>
    <tr>
      <td>Price from</td>
      <td>₹32.0 lakh</td>
      <td>₹34.3 lakh</td>
    </tr>
  </tbody>
</table>
<h2>Comfort first</h2>
<p>
  Car-like construction should bring a calmer ride and a quieter cabin. Expect
  cooled seats, a panoramic roof and a sliding middle row, with a third row that
  adults can manage for an hour or so.
</p>
<h2>The open questions</h2>
<p>
  Price depends on how much of it is built here, since imported parts attract
  heavy duty. Resale value is the other unknown. A five-year-old Fortuner keeps
  about two-thirds of its price, and no newcomer can promise that.
</p>
<h2>Who should wait</h2>
<p>
  Anyone who drives mostly in cities and on expressways, and finds the Innova
  Hycross too much like a van. If your work takes you to farms, mines or
  building sites, the old formula is still the right one.
</p>
