<?xml version="1.0" encoding="utf-8"?>
<resources>
  <color name="recto_accent">#9DADFF</color>
  <color name="recto_background">#121212</color>
  <color name="recto_text">#F3F3F2</color>
</resources>
