<!-- Drawn from assets/mark.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="240"
    android:viewportHeight="240">
    <group android:translateX="72" android:translateY="72">
        <path
            android:fillColor="#7B2D5B"
            android:pathData="M26,0 h44 a26,26 0 0 1 26,26 v44 a26,26 0 0 1 -26,26 h-44 a26,26 0 0 1 -26,-26 v-44 a26,26 0 0 1 26,-26 z" />
        <path
            android:fillColor="#E9B3CE"
            android:pathData="M43.5,22 a4.5,4.5 0 1 0 9,0 a4.5,4.5 0 1 0 -9,0 z" />
        <path
            android:fillColor="#FCF8F4"
            android:pathData="M37,29 h22 a4,4 0 0 1 4,4 v11 a4,4 0 0 1 -4,4 h-22 a4,4 0 0 1 -4,-4 v-11 a4,4 0 0 1 4,-4 z" />
        <path
            android:fillColor="#FCF8F4"
            android:pathData="M22,55 a4,4 0 0 1 4,-4 h44 a4,4 0 0 1 4,4 v17 H22 z" />
        <path
            android:fillColor="#E9B3CE"
            android:pathData="M22,55 a4,4 0 0 1 4,-4 h44 a4,4 0 0 1 4,4 v2 a6.5,6 0 0 1 -13,0 a6.5,6 0 0 1 -13,0 a6.5,6 0 0 1 -13,0 a6.5,6 0 0 1 -13,0 z" />
        <path
            android:fillColor="#E9B3CE"
            android:pathData="M17,74 h62 a2,2 0 0 1 0,4 h-62 a2,2 0 0 1 0,-4 z" />
    </group>
</vector>
