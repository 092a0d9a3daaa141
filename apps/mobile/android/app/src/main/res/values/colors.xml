<resources>
  <color name="brand">#047857</color>
</resources>
