<!-- The paths of src/assets/app-mark.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M33,42V37a4,4 0,0 1,4 -4H42M66,33H71a4,4 0,0 1,4 4V42M75,66V71a4,4 0,0 1,-4 4H66"
        android:strokeColor="#EBEBF0"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="3.5" />
    <path
        android:fillColor="#3CABFF"
        android:pathData="M54,39a11,11 0,0 1,11 11c0,7 -7,13.5 -11,17.5c-4,-4 -11,-10.5 -11,-17.5a11,11 0,0 1,11 -11zM54,42.75a7.25,7.25 0,0 0,0 14.5a7.25,7.25 0,0 0,0 -14.5z" />
    <path
        android:pathData="M54,46V50L57,51.8"
        android:strokeColor="#EBEBF0"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
    <path
        android:pathData="M33,75H57M33,68H42"
        android:strokeColor="#FF9800"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="3.5" />
</vector>
