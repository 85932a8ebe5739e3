<vector xmlns:android="http://schemas.android.com/apk/res/android" android:width="108dp" android:height="108dp" android:viewportWidth="200" android:viewportHeight="200">
    <group android:rotation="20" android:translateX="100" android:translateY="100">
        <path android:pathData="M-43,0a43,43 0 1,0 86,0a43,43 0 1,0 -86,0z" android:strokeColor="#FFB43B" android:strokeWidth="10" />
        <path android:fillColor="#F4EEDC" android:pathData="M-5,-25h10v50h-10zM-25,-5h50v10h-50z" android:strokeColor="#F4EEDC" android:strokeLineJoin="round" android:strokeWidth="10" />
        <path android:fillColor="#3FD2BF" android:pathData="M-6,0a6,6 0 1,0 12,0a6,6 0 1,0 -12,0z" />
    </group>
</vector>
