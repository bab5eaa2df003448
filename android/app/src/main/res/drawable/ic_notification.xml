<!-- The paths of src/assets/icon.svg, without the margin. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="56"
    android:viewportHeight="56">
    <group android:translateX="-27" android:translateY="-25">
        <path
            android:pathData="M42.6,57.5 Q47.4,48.5 54,48.5 Q60.6,48.5 65.4,57.5 Z M40.2,62 H67.8 L70.1,66 H37.9 Z M35.3,70.5 H72.7 L75.4,74.5 H32.6 Z M68.2,48.2 L79.9,43.9 L77.2,54.6 Z"
            android:fillColor="#ffffff"
            android:strokeColor="#ffffff"
            android:strokeLineJoin="round"
            android:strokeWidth="2" />
        <path
            android:pathData="M32,55.5 A22,22 0 0 1 73.9,46.2"
            android:strokeColor="#ffffff"
            android:strokeLineCap="round"
            android:strokeWidth="5" />
    </group>
</vector>
