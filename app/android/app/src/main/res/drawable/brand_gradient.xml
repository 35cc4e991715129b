<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <gradient android:angle="270" android:endColor="@color/brand_bottom" android:startColor="@color/brand_top" />
</shape>
