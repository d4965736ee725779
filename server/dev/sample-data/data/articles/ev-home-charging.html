<p>
  <strong
    >The car is the easy part. Here is how to get a socket beside your parking
    space.</strong
  >
</p>
<p>
  Nine out of ten charges happen at home, overnight, at a third of the price of
  a public fast charger. If you live in an apartment, arrange yours before you
  book the car.
</p>
<h2>1. Check your sanctioned load</h2>
<p>
  It is printed on your electricity bill. A portable charger draws about 3 kW,
  much like two air conditioners. A wall box draws 7 kW, and will probably need
  an application to raise the load.
</p>
<h2>2. Write to the society</h2>
<p>
  Ask for permission to run a cable from your own meter to your own parking
  space, at your own cost. Attach the installer's drawing. Most objections are
  about fire safety and who pays the bill, and a clear letter answers both.
</p>
<figure>
  <img src="muv-white/charging-station" alt="Illustration of a white MUV" />
  <figcaption>
    A wall box refills most cars between dinner and breakfast.
  </figcaption>
</figure>
<h2>3. Insist on proper wiring</h2>
<p>
  You need a dedicated cable, sound earthing and a residual-current breaker.
  Never use an extension board. Car makers usually include the first 15 metres
  of cable and charge for the rest, so measure the route.
</p>
<table>
  <thead>
    <tr>
      <th>Charger</th>
      <th>Time for 45 kWh</th>
      <th>Cost per km</th>
    </tr>
  </thead>
  <tbody>
    <tr>
      <td>15 A socket</td>
      <td>17 hours</td>
      <td>₹1.20</td>
    </tr>
    <tr>
      <td>7 kW wall box</td>
      <td>7 hours</td>
      <td>₹1.20</td>
    </tr>
    <tr>
      <td>Public fast charger</td>
      <td>About 1 hour</td>
      <td>₹3.20</td>
    </tr>
  </tbody>
</table>
<h2>4. Ask about the tariff</h2>
<p>
  Several states offer a separate meter or a cheaper night rate for electric
  vehicles. It is worth the paperwork if you drive more than 1,000 km a month.
</p>
<h2>Do you need the wall box?</h2>
<p>
  Often not. An ordinary 15 A socket adds about 150 km overnight, which is three
  days of driving for most people. Start with that, and upgrade if you ever find
  yourself short.
</p>
