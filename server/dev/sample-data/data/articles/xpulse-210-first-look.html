<p>
  <strong
    >The beginner's trail bike gains liquid cooling and, at last, a relaxed
    cruising speed.</strong
  >
</p>
<p>
  The old Xpulse was wonderful on a trail and tiresome on the way to it. At 85
  km/h its engine was working hard and its rider was searching for a gear that
  did not exist. The 210 sets out to cure exactly that.
</p>
<h2>What is new</h2>
<p>
  The engine is liquid-cooled and makes about 24 bhp, a quarter more than
  before. With six gears it should hold 100 km/h without strain. The suspension
  has more travel, the seat is wider, and the rear ABS can be switched off for
  loose surfaces.
</p>
<figure>
  <img
    src="adventure-bike-red/desert"
    alt="Illustration of a red adventure bike" />
  <figcaption>
    A 21-inch front wheel rolls over what smaller ones fall into.
  </figcaption>
</figure>
<table>
  <thead>
    <tr>
      <th></th>
      <th>Xpulse 210</th>
      <th>Himalayan 450</th>
    </tr>
  </thead>
  <tbody>
    <tr>
      <td>Power</td>
      <td>24.2 bhp</td>
      <td>39.5 bhp</td>
    </tr>
    <tr>
      <td>Kerb weight</td>
      <td>168 kg</td>
      <td>196 kg</td>
    </tr>
    <tr>
      <td>Seat height</td>
      <td>830 mm</td>
      <td>825 mm</td>
    </tr>
    <tr>
      <td>Price from</td>
      <td>₹1.62 lakh</td>
      <td>₹3.06 lakh</td>
    </tr>
  </tbody>
</table>
<h2>What is not</h2>
<p>
  The spoked wheels still use tubes, so carry a spare and learn to fit it. The
  seat is tall, although the soft suspension sinks a good way once you are
  aboard. Riders under about 165 cm should try it before booking.
</p>
<h2>Which version?</h2>
<p>
  The base bike has everything that matters off the road. The Top adds a
  windscreen, hand guards, a luggage plate and dual-channel ABS for about
  ₹9,000, which is less than those parts would cost separately. It is the one
  that we would choose.
</p>
<h2>Who is it for?</h2>
<p>
  Anyone whose commute resembles a rally stage, and anyone who wants to learn to
  ride on dirt. The Himalayan is the better tourer, but it costs nearly twice as
  much, and you will notice its extra 28 kg the first time that you have to pick
  it up.
</p>
