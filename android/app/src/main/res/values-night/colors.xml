<resources>
    <color name="accent">#64b5f6</color>
    <color name="background">#121212</color>
</resources>
