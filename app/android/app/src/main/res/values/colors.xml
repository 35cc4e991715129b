<resources>
    <color name="brand_top">#CF2742</color>
    <color name="brand_bottom">#8A2387</color>
</resources>
