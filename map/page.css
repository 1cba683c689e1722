@import 'leaflet/dist/leaflet.css';

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  -webkit-user-select: none;
  user-select: none;
  -webkit-touch-callout: none;
  -webkit-tap-highlight-color: transparent;
}

#map {
  height: 100%;
  z-index: 0;
  background: var(--land, transparent);
  outline-offset: -2px;
}
#map.pressable {
  cursor: pointer;
}
#map.sketching {
  cursor: crosshair;
}
.leaflet-map-pane {
  will-change: transform;
}
.leaflet-pane:empty,
.leaflet-control-container {
  display: none;
}
#map canvas {
  pointer-events: none;
}

#features {
  position: fixed;
  inset: 0;
  contain: strict;
  pointer-events: none;
}
#features.outdated {
  opacity: 0;
}
#features button {
  position: absolute;
  padding: 0;
  border: 0;
  border-radius: 99px;
  background: none;
  outline-offset: 4px;
}
:focus-visible {
  outline: 2px solid var(--accentText);
}

#failure {
  position: fixed;
  inset: 0;
  margin: 0;
  padding: 36vh calc(var(--right, 0px) + 32px) 0 calc(var(--left, 0px) + 32px);
  background: var(--land);
  color: var(--text);
  font:
    400 16px/24px Inter,
    sans-serif;
  text-align: center;
}

footer {
  position: fixed;
  left: calc(var(--left) + 12px);
  right: max(var(--right), 12px);
  bottom: calc(var(--bottom) + 6px);
  display: flex;
  align-items: flex-end;
  justify-content: space-between;
  gap: 24px;
  color: var(--muted);
  font:
    400 11px/16px Inter,
    sans-serif;
  pointer-events: none;
}
footer span {
  padding: 0 4px;
  background: var(--land);
}
footer :empty {
  display: none;
}
#scale {
  flex: none;
  box-sizing: border-box;
  border-bottom: 2px solid;
  white-space: nowrap;
  border-radius: 4px 4px 0 0;
}
#credits {
  margin-left: auto;
  border-radius: 4px;
  font-size: 10px;
  text-align: right;
}

.handle::after {
  content: '';
  position: absolute;
  inset: 13px;
  border: 2px solid var(--onAccent);
  border-radius: 50%;
  background: var(--accent);
}
.handle.midpoint::after {
  inset: 16px;
  border-color: var(--accentText);
  background: var(--plate);
}
.handle.remove::after {
  content: '×';
  inset: 7px;
  border-color: var(--plate);
  background: var(--alarm);
  color: var(--onStatus);
  font:
    600 20px/24px Inter,
    sans-serif;
  text-align: center;
}
.handle.grip::after {
  inset: -10px;
  border: 2px dashed var(--accentText);
  background: none;
}
.handle.marker::after {
  inset: 8px 7px 6px;
  border-radius: 50% 50% 50% 0;
  background: radial-gradient(circle, var(--onAccent) 4.5px, var(--accent) 5.5px);
  transform: rotate(-45deg);
}
#map .handle {
  cursor: move;
}
#map .handle.remove {
  cursor: pointer;
}
