<?xml version="1.0" encoding="utf-8"?>
<!-- For Android 11 and earlier. It says the same as data_extraction_rules.xml. -->
<full-backup-content>
  <include domain="database" path="RKStorage" />
  <include domain="database" path="RKStorage-wal" />
</full-backup-content>
