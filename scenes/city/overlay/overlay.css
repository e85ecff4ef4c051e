.city-joystick {
  position: fixed;
  z-index: 300;
  left: 16px;
  bottom: 16px;
  display: grid;
  place-items: center;
  width: 116px;
  height: 116px;
  box-sizing: border-box;
  border: 1.5px solid rgb(254 250 240 / 55%);
  border-radius: 50%;
  background: radial-gradient(rgb(44 26 14 / 12%) 40%, rgb(44 26 14 / 42%));
  touch-action: none;
}

.city-joystick-knob {
  width: 52px;
  height: 52px;
  border-radius: 50%;
  background: radial-gradient(var(--primary) 5px, var(--surface) 6px);
  box-shadow: 0 3px 10px rgb(44 26 14 / 45%);
}

.city-label {
  position: fixed;
  top: 0;
  left: 0;
  will-change: transform;
}

.city-label > * {
  position: absolute;
  width: max-content;
  padding: 0;
  border: 0;
  background: none;
  font: inherit;
  transform: translateX(-50%);
}

.city-label button:active {
  opacity: 0.7;
}

.city-label span {
  display: block;
}

/* The transparent padding extends the touch target to 44 points. */
.city-label > .city-tag {
  bottom: -11px;
  padding: 11px 4px;
}

.city-tag span {
  max-width: 110px;
  padding: 3px 9px;
  overflow: hidden;
  border-radius: 11px;
  background: rgb(44 26 14 / 78%);
  color: var(--surface);
  font-size: 12px;
  font-weight: 600;
  line-height: 16px;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.city-tag-viewer {
  pointer-events: none;
}

.city-tag-viewer span {
  background: var(--accent-on-dark);
  color: var(--heading);
}

.city-tag-kiosk span {
  max-width: none;
  padding: 8px 14px;
  border: 1.5px solid var(--accent-on-dark);
  border-radius: 20px;
  background: var(--primary);
  font-size: 14px;
}

.city-label > .city-bubble {
  bottom: 31px;
  transform: translateX(calc(var(--bubble-shift, 0px) - 50%));
  filter: drop-shadow(0 3px 6px rgb(44 26 14 / 35%));
}

.city-bubble span {
  min-width: 24px;
  max-width: 190px;
  max-height: 171px;
  padding: 9px 13px;
  overflow: hidden;
  border-radius: 16px;
  background: var(--surface);
  color: var(--heading);
  font-size: 14px;
  line-height: 19px;
  overflow-wrap: anywhere;
}

.city-bubble::after {
  content: '';
  position: absolute;
  bottom: -6px;
  left: clamp(12px, calc(50% - 7px - var(--bubble-shift, 0px)), calc(100% - 26px));
  border: 7px solid transparent;
  border-top-color: var(--surface);
  border-bottom: 0;
}
