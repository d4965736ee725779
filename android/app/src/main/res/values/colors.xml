<resources>
    <color name="brand_background">#081041</color>
    <color name="brand_accent">#FED428</color>
</resources>
