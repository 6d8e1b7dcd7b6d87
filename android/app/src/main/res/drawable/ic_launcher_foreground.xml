<!-- Made by scripts/icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:fillColor="#E1FFD1" android:pathData="M54 40.6C57 48.4 73 49.8 73 62.4C73 67 71 70.9 67.8 73.6H59.4V68.2C59.4 64.4 56.6 62.2 54 59.8C51.4 62.2 48.6 64.4 48.6 68.2V73.6H40.2C37 70.9 35 67 35 62.4C35 49.8 51 48.4 54 40.6ZM38.6 75.6H69.4A1.6 1.6 0 0 1 69.4 78.8H38.6A1.6 1.6 0 0 1 38.6 75.6ZM54.6 27.03A5.9 5.9 0 1 0 59.87 32.3A4.2 4.2 0 1 1 54.6 27.03Z" />
</vector>
