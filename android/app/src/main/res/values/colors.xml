<?xml version="1.0" encoding="utf-8"?>
<resources>
  <color name="recto_accent">#2440D0</color>
  <color name="recto_background">#FFFFFF</color>
  <color name="recto_text">#141414</color>
</resources>
