<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="62"
    android:viewportHeight="62">
    <group android:translateX="-23" android:translateY="-23">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M28 62Q25 62 25 59V55Q25 52 28 51L30 50.4L35.5 43.5Q38 40.5 42 40.5H54Q58 40.5 61 43L68 49L78.5 51Q83 52 83 56V59Q83 62 80 62H77.5A7.5 7.5 0 0 0 62.5 62H45.5A7.5 7.5 0 0 0 30.5 62ZM35 49.5L38.3 45.2Q39.7 43.5 42 43.5H46.5V49.5ZM49 43.5H54Q57 43.5 59 45.2L64 49.5H49ZM32.5 62a5.5 5.5 0 1 0 11 0a5.5 5.5 0 1 0 -11 0ZM36 62a2 2 0 1 0 4 0a2 2 0 1 0 -4 0ZM64.5 62a5.5 5.5 0 1 0 11 0a5.5 5.5 0 1 0 -11 0ZM68 62a2 2 0 1 0 4 0a2 2 0 1 0 -4 0Z" />
    </group>
</vector>
