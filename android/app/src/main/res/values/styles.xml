<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools">
  <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
    <item name="colorAccent">@color/recto_accent</item>
    <!-- Viro restyles alert dialogs, and colors their buttons with colorPrimary. -->
    <item name="colorPrimary">@color/recto_accent</item>
    <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    <!-- A forced dark theme would change the colors of artworks. -->
    <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
    <item name="android:windowBackground">@color/recto_background</item>
  </style>

  <style name="LaunchTheme" parent="AppTheme">
    <item name="android:navigationBarColor">@color/recto_background</item>
    <item name="android:statusBarColor">@color/recto_background</item>
    <item name="android:windowBackground">@drawable/launch_screen</item>
    <item name="android:windowSplashScreenAnimatedIcon" tools:targetApi="31">@drawable/launch_mark</item>
    <item name="android:windowSplashScreenBackground" tools:targetApi="31">@color/recto_background</item>
  </style>
</resources>
