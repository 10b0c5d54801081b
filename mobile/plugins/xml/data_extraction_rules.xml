<?xml version="1.0" encoding="utf-8"?>
<!-- AsyncStorage's database alone. The installId stays behind, since no other phone could decrypt it. -->
<data-extraction-rules>
  <cloud-backup>
    <include domain="database" path="RKStorage" />
    <include domain="database" path="RKStorage-wal" />
  </cloud-backup>
  <device-transfer>
    <include domain="database" path="RKStorage" />
    <include domain="database" path="RKStorage-wal" />
  </device-transfer>
</data-extraction-rules>
