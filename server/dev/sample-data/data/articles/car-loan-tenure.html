<p>
  <strong
    >A smaller EMI can hide more than a lakh of extra interest. Three checks
    before you sign.</strong
  >
</p>
<p>
  Showrooms like to talk about the monthly payment, because almost any car looks
  affordable if the loan is long enough. The figure that matters is the total
  that you repay. Here is the same ₹8 lakh loan at 9 per cent, over three
  different terms.
</p>
<table>
  <thead>
    <tr>
      <th>Term</th>
      <th>EMI</th>
      <th>Total interest</th>
    </tr>
  </thead>
  <tbody>
    <tr>
      <td>3 years</td>
      <td>₹25,440</td>
      <td>₹1.16 lakh</td>
    </tr>
    <tr>
      <td>5 years</td>
      <td>₹16,607</td>
      <td>₹1.96 lakh</td>
    </tr>
    <tr>
      <td>7 years</td>
      <td>₹12,871</td>
      <td>₹2.81 lakh</td>
    </tr>
  </tbody>
</table>
<p>
  Going from five years to seven lowers the EMI by about ₹3,700 and adds ₹85,000
  to the bill. For the first few years you may also owe more than the car is
  worth, which hurts if you need to sell.
</p>
<figure>
  <img
    src="compact-suv-blue/showroom"
    alt="Illustration of a blue compact SUV" />
  <figcaption>
    Agree on the price of the car before you discuss the loan.
  </figcaption>
</figure>
<h2>Flat or reducing?</h2>
<p>
  A flat rate charges interest on the whole amount for the whole term, even as
  you pay it off. A flat 7 per cent over five years costs about the same as a
  reducing rate of 12.5. Always ask for the reducing rate, in writing.
</p>
<h2>Read the fees</h2>
<p>
  Processing charges, bundled insurance and penalties for early repayment can
  outweigh a small difference in rates. Lenders must give you a key facts
  statement that shows the annual cost with fees included. Compare that number.
</p>
<h2>Get a second offer</h2>
<p>
  Ask your own bank for an approval before you visit the showroom. The dealer's
  finance desk can often beat it, but only when there is something to beat.
</p>
<h2>A rule of thumb</h2>
<p>
  Put down a fifth of the price, borrow for no more than five years, and keep
  the EMI and fuel together under 15 per cent of your take-home pay.
</p>
