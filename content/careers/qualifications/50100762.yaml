number: 501/0076/2
title: Signature Level 6 NVQ Diploma in Sign Language Interpreting (RQF)
body: Signature
level: "6"
sector: 12
