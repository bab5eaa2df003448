<resources>
    <color name="primary">#1976d2</color>
    <color name="accent">#1565c0</color>
    <color name="background">#f5f5f5</color>
</resources>
