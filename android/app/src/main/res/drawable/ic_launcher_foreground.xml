<?xml version="1.0" encoding="utf-8"?>
<!-- The mark of assets/app-icon.svg. Themed icons use only its alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="116"
    android:viewportHeight="116">
    <group android:translateX="4" android:translateY="3">
        <path
            android:pathData="M43,65 V41 a7,7 0 0 1 7,-7 h7 a12.5,12.5 0 0 1 0,25 h-2.5"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="8" />
        <path
            android:pathData="M43,66.5 a6,6 0 1 0 0,12 a6,6 0 1 0 0,-12 Z"
            android:strokeColor="#60A5FA"
            android:strokeWidth="5" />
    </group>
</vector>
