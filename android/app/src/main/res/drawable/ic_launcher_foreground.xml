<!-- The cells fit the 66 dp circle that no launcher mask cuts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="224"
    android:viewportHeight="224">
    <group android:translateX="62" android:translateY="62">
        <path
            android:fillColor="#6EA8FF"
            android:fillType="evenOdd"
            android:pathData="M12,0h23a12,12 0,0 1,12 12v23a12,12 0,0 1,-12 12h-23a12,12 0,0 1,-12 -12v-23a12,12 0,0 1,12 -12zM21.5,11h4.75v21h5.75v4h-16.5v-4h6.25v-16.25l-6.25,4.5v-4.75z" />
        <path
            android:fillColor="#3DD6C0"
            android:fillType="evenOdd"
            android:pathData="M65,0h23a12,12 0,0 1,12 12v23a12,12 0,0 1,-12 12h-23a12,12 0,0 1,-12 -12v-23a12,12 0,0 1,12 -12zM68,19a8.5,8.5 0,0 1,17 0v9a8.5,8.5 0,0 1,-17 0zM72.25,19a4.25,4.25 0,0 1,8.5 0v9a4.25,4.25 0,0 1,-8.5 0z" />
        <path
            android:fillColor="#FFA057"
            android:fillType="evenOdd"
            android:pathData="M12,53h23a12,12 0,0 1,12 12v23a12,12 0,0 1,-12 12h-23a12,12 0,0 1,-12 -12v-23a12,12 0,0 1,12 -12zM15,72a8.5,8.5 0,0 1,17 0v9a8.5,8.5 0,0 1,-17 0zM19.25,72a4.25,4.25 0,0 1,8.5 0v9a4.25,4.25 0,0 1,-8.5 0z" />
        <path
            android:fillColor="#B794FF"
            android:fillType="evenOdd"
            android:pathData="M65,53h23a12,12 0,0 1,12 12v23a12,12 0,0 1,-12 12h-23a12,12 0,0 1,-12 -12v-23a12,12 0,0 1,12 -12zM74.5,64h4.75v21h5.75v4h-16.5v-4h6.25v-16.25l-6.25,4.5v-4.75z" />
    </group>
</vector>
