<resources>
    <color name="accent">#FFB43B</color>
    <color name="background">#061C22</color>
</resources>
