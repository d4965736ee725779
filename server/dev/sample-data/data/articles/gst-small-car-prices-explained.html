<p>
  <strong
    >A few millimetres of length or a few cc of engine can move a car into a tax
    band more than twice as high.</strong
  >
</p>
<p>
  Since 22 September 2025, nearly every new vehicle in India has fallen into one
  of three GST bands. The old compensation cess is gone, which makes the sums
  much simpler. It also explains why so many cars measure exactly 3,995 mm.
</p>
<table>
  <thead>
    <tr>
      <th>Vehicle</th>
      <th>GST</th>
    </tr>
  </thead>
  <tbody>
    <tr>
      <td>Electric car or two-wheeler</td>
      <td>5%</td>
    </tr>
    <tr>
      <td>Car up to 4,000 mm, petrol or CNG up to 1,200 cc</td>
      <td>18%</td>
    </tr>
    <tr>
      <td>Car up to 4,000 mm, diesel up to 1,500 cc</td>
      <td>18%</td>
    </tr>
    <tr>
      <td>Two-wheeler up to 350 cc</td>
      <td>18%</td>
    </tr>
    <tr>
      <td>Everything else</td>
      <td>40%</td>
    </tr>
  </tbody>
</table>
<h2>Both limits count</h2>
<p>
  A small car must pass the length test and the engine test. The Swift and the
  petrol Nexon pass both. The Brezza is short enough, but its 1.5-litre petrol
  engine puts it in the higher band. That is one reason why its entry price is
  above those of its rivals.
</p>
<figure>
  <img src="coupe-suv-blue/street-day" alt="Illustration of a blue coupe SUV" />
  <figcaption>
    Under four metres and under 1,200 cc: the recipe for the 18% band.
  </figcaption>
</figure>
<h2>It is already in the price</h2>
<p>
  The ex-showroom figure that you see in an advertisement includes GST, so there
  is nothing to add. What comes on top is state road tax, registration and
  insurance. Most states work out road tax from the ex-showroom price, so a
  lower GST band trims that bill too.
</p>
<h2>What it means for used cars</h2>
<p>
  When new cars became cheaper, nearly new ones had to follow. Some sellers
  still price a 2024 car from the invoice that they paid, and end up asking
  almost as much as a fresh one. Before you make an offer, look up today's price
  for the same variant and bargain from there, not from the old bill.
</p>
