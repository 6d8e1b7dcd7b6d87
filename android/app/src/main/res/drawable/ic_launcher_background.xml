<!-- Made by scripts/icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path xmlns:aapt="http://schemas.android.com/aapt" android:pathData="M0 0H108V108H0Z">
        <aapt:attr name="android:fillColor">
            <gradient android:type="linear"
                android:startX="0" android:startY="18" android:startColor="#477F38"
                android:endX="0" android:endY="90" android:endColor="#2F6A2A" />
        </aapt:attr>
    </path>
</vector>
