<resources>
    <color name="kaya_gold">#EBBF6E</color>
</resources>
