@font-face {
  font-family: Poppins;
  font-display: swap;
  src: url(/fonts/400.woff2);
}
@font-face {
  font-family: Poppins;
  font-weight: 600;
  font-display: swap;
  src: url(/fonts/600.woff2);
}
* {
  box-sizing: border-box;
}
body {
  max-width: 720px;
  margin: 0 auto;
  background: #081041;
  color: #fff;
  font:
    15px/1.6 Poppins,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 15px 20px;
  font-size: 20px;
  font-weight: 600;
}
main,
footer,
nav {
  padding: 0 20px;
}
h1 {
  margin: 15px 0 0;
  font-size: 24px;
  line-height: 1.3;
}
h2 {
  margin: 25px 0 5px;
  font-size: 18px;
}
h1,
h2,
strong,
th {
  font-weight: 600;
}
a {
  color: #fed428;
}
img {
  display: block;
  width: 100%;
  height: auto;
  border-radius: 15px;
  background: #2c3368;
}
figure {
  margin: 20px 0;
}
table {
  width: 100%;
  border-collapse: collapse;
  border-radius: 15px;
  background: #1a234f;
  font-size: 14px;
  overflow-wrap: normal;
}
article table {
  display: block;
  overflow-x: auto;
}
th,
td {
  padding: 10px 15px;
  text-align: left;
}
tr + tr {
  border-top: 1px solid #2c3368;
}
footer {
  margin: 30px 0 10px;
  font-size: 12px;
}
footer p {
  margin: 0;
}
footer a {
  display: inline-block;
  margin-right: 15px;
  line-height: 44px;
  color: inherit;
}
footer,
figcaption,
dt,
.secondary {
  color: #a9adc8;
}
nav {
  position: sticky;
  bottom: 0;
  padding-block: 12px;
  border-top: 1px solid #222a5a;
  background: #081041;
}
label {
  display: block;
  margin: 20px 0 5px;
}
input {
  width: 100%;
  height: 50px;
  margin-bottom: 15px;
  padding: 0 15px;
  border: 0;
  border-radius: 15px;
  background: #2c3368;
  color: inherit;
  font: inherit;
  font-size: 16px;
}
.button {
  display: block;
  width: 100%;
  padding: 15px;
  border: 0;
  border-radius: 15px;
  background: #fed428;
  color: #111827;
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.photos {
  display: flex;
  gap: 10px;
  overflow-x: auto;
  scroll-snap-type: x mandatory;
}
.photos img {
  flex: none;
  aspect-ratio: 16 / 10;
  object-fit: cover;
  scroll-snap-align: start;
}
.photos img:not(:only-child) {
  width: 92%;
}
.price {
  margin: 0;
  color: #fed428;
  font-size: 24px;
  font-weight: 600;
}
.amount {
  text-align: right;
  font-weight: 600;
  white-space: nowrap;
}
.facts {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(140px, 1fr));
  gap: 10px;
}
.facts div,
.card {
  padding: 12px 15px;
  border-radius: 15px;
  background: #1a234f;
}
.facts dt {
  font-size: 12px;
}
.facts dd {
  margin: 0;
  font-weight: 600;
}
.description {
  white-space: pre-line;
}
.error {
  color: #ff8a8a;
}
