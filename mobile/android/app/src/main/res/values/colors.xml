<resources>
    <color name="background">#F6F5FA</color>
    <color name="primary">#5B21E6</color>
    <color name="ic_launcher_background">#4A17C9</color>
</resources>
