<resources>
    <color name="background">#0F0E13</color>
    <color name="primary">#B794FF</color>
</resources>
