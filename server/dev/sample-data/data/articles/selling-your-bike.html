<p>
  <strong
    >An hour of preparation gets you a better price, and one form keeps you out
    of trouble later.</strong
  >
</p>
<p>
  A good used two-wheeler can sell in a weekend. The ones that linger usually
  have dark photos, a hopeful price or missing papers. All three are easy to
  fix.
</p>
<h2>1. Spend ₹500</h2>
<p>
  A proper wash, an oiled chain and a new pair of grips make a bike look cared
  for. Replace blown bulbs. Do not bother with new tyres or paint, because you
  will not get the money back.
</p>
<h2>2. Photograph it in the morning</h2>
<p>
  Park against a plain wall in soft light and crouch to the height of the tank.
  Take both sides, the front, the odometer and the tyres. Show any dent too:
  buyers trust a listing that admits something.
</p>
<figure>
  <img
    src="commuter-bike-red/hills-dawn/mirrored"
    alt="Illustration of a red commuter bike" />
  <figcaption>A clear side view makes the best cover photo.</figcaption>
</figure>
<h2>3. Price it from the market</h2>
<p>
  Look at what others ask for the same model and year in your city. Set yours
  about five per cent above the least that you would accept, which leaves room
  for the bargaining that every buyer expects.
</p>
<h2>4. Be careful with test rides</h2>
<p>
  Meet somewhere busy, look at the buyer's driving licence and ride along as the
  pillion. Ignore anyone who offers to pay without seeing the bike and then
  sends a QR code. You never need to scan a code or enter your PIN to receive
  money.
</p>
<h2>5. Transfer the ownership</h2>
<p>
  Until the registration changes, every challan and every accident leads back to
  you. Sign Forms 29 and 30, keep a dated delivery note with a copy of the
  buyer's ID, and report the sale to your RTO. Check after a month that the new
  name appears, and ask your insurer for a no-claim certificate to use on your
  next bike.
</p>
