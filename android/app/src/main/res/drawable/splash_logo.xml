<?xml version="1.0" encoding="utf-8"?>
<!-- The mark of assets/splash-light.svg, on the 288 dp canvas of an Android splash screen. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group android:translateX="18" android:translateY="17">
        <path
            android:pathData="M43,65 V41 a7,7 0 0 1 7,-7 h7 a12.5,12.5 0 0 1 0,25 h-2.5"
            android:strokeColor="@color/splash_line"
            android:strokeLineCap="round"
            android:strokeWidth="8" />
        <path
            android:pathData="M43,66.5 a6,6 0 1 0 0,12 a6,6 0 1 0 0,-12 Z"
            android:strokeColor="@color/accent"
            android:strokeWidth="5" />
    </group>
</vector>
