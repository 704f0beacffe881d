number: 603/7790/2
title: LCL Awards Level 3 Award in the Installation and Maintenance of Air Source Heat Pump Systems (non-refrigerant circuits)
body: Logic Certification Limited
level: "3"
sector: 5
