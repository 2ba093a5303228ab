<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <!-- Release builds only: a debug build needs the network to reach Metro. -->
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
