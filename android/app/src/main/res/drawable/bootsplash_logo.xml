<!-- Android 12 and later show the central 192 dp circle of this 288 dp canvas. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group android:translateX="94" android:translateY="94">
        <path
            android:fillColor="@color/logo_blue"
            android:fillType="evenOdd"
            android:pathData="M12,0h23a12,12 0,0 1,12 12v23a12,12 0,0 1,-12 12h-23a12,12 0,0 1,-12 -12v-23a12,12 0,0 1,12 -12zM21.5,11h4.75v21h5.75v4h-16.5v-4h6.25v-16.25l-6.25,4.5v-4.75z" />
        <path
            android:fillColor="@color/logo_teal"
            android:fillType="evenOdd"
            android:pathData="M65,0h23a12,12 0,0 1,12 12v23a12,12 0,0 1,-12 12h-23a12,12 0,0 1,-12 -12v-23a12,12 0,0 1,12 -12zM68,19a8.5,8.5 0,0 1,17 0v9a8.5,8.5 0,0 1,-17 0zM72.25,19a4.25,4.25 0,0 1,8.5 0v9a4.25,4.25 0,0 1,-8.5 0z" />
        <path
            android:fillColor="@color/logo_orange"
            android:fillType="evenOdd"
            android:pathData="M12,53h23a12,12 0,0 1,12 12v23a12,12 0,0 1,-12 12h-23a12,12 0,0 1,-12 -12v-23a12,12 0,0 1,12 -12zM15,72a8.5,8.5 0,0 1,17 0v9a8.5,8.5 0,0 1,-17 0zM19.25,72a4.25,4.25 0,0 1,8.5 0v9a4.25,4.25 0,0 1,-8.5 0z" />
        <path
            android:fillColor="@color/logo_purple"
            android:fillType="evenOdd"
            android:pathData="M65,53h23a12,12 0,0 1,12 12v23a12,12 0,0 1,-12 12h-23a12,12 0,0 1,-12 -12v-23a12,12 0,0 1,12 -12zM74.5,64h4.75v21h5.75v4h-16.5v-4h6.25v-16.25l-6.25,4.5v-4.75z" />
    </group>
</vector>
