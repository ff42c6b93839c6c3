.viewfinder {
  position: absolute;
  inset: 0;
  overflow: hidden;
  pointer-events: none;
  user-select: none;
}

.viewfinder > :is(img, video) {
  width: 100%;
  height: 100%;
  object-fit: cover;
  scale: var(--zoom);
  transition: scale 120ms;
}

.viewfinder[data-torch='true']::after {
  content: '';
  position: absolute;
  inset: 0;
  background: radial-gradient(circle, #fff6dc66, #fff6dc00);
}

.viewfinder > p {
  margin: 40vh 32px 0;
  color: #ebebf0;
  font: 16px 'Poppins-Regular';
  text-align: center;
}
