<resources>
    <color name="background">#F6F5FA</color>
    <color name="primary">#5B21E6</color>
</resources>
