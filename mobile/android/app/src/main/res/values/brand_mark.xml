<!-- The shapes of components/primitives/BrandMark.js, in its 72 x 72 coordinates. -->
<resources>
    <color name="brand_mark_tile">#4A17C9</color>
    <color name="brand_mark_barbell">#FFFFFF</color>
    <color name="brand_mark_top_plate">#FFC94D</color>
    <string name="brand_mark_tile_path" translatable="false">M18,0h36a18,18 0,0 1,18 18v36a18,18 0,0 1,-18 18h-36a18,18 0,0 1,-18 -18v-36a18,18 0,0 1,18 -18z</string>
    <string name="brand_mark_barbell_path" translatable="false">M12,33h48a3,3 0,0 1,3 3a3,3 0,0 1,-3 3h-48a3,3 0,0 1,-3 -3a3,3 0,0 1,3 -3z M22,27h1a4,4 0,0 1,4 4v10a4,4 0,0 1,-4 4h-1a4,4 0,0 1,-4 -4v-10a4,4 0,0 1,4 -4z M35,20h1a4,4 0,0 1,4 4v24a4,4 0,0 1,-4 4h-1a4,4 0,0 1,-4 -4v-24a4,4 0,0 1,4 -4z</string>
    <string name="brand_mark_top_plate_path" translatable="false">M48,13h1a4,4 0,0 1,4 4v38a4,4 0,0 1,-4 4h-1a4,4 0,0 1,-4 -4v-38a4,4 0,0 1,4 -4z</string>
</resources>
